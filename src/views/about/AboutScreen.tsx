import { ScrollView, StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { SAFETY_NOTICE } from '../../utils/safetyNotice';
import {
  AppMark,
  Icon,
  ListRow,
  Notice,
  RowCard,
  Screen,
  ScreenHeader,
  Text,
  type IconName,
} from '../components';
import { SCROLL_CONTENT_STYLE } from '../theme';

const FACTS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'check-decagram-outline',
    title: 'Every plan is checked',
    text: 'Before you see a plan, its cuts are replayed to confirm that they give exactly your parts.',
  },
  {
    icon: 'airplane',
    title: 'Everything stays on this phone',
    text: 'No account, no ads, no internet access and no data collected. Back up from App settings.',
  },
  {
    icon: 'format-font',
    title: 'Type and icons',
    text: 'IBM Plex Sans, under the SIL Open Font License. Material Design Icons by Pictogrammers, under the Apache License 2.0.',
  },
];

export function AboutScreen() {
  return (
    <Screen hasBottomBar={false}>
      <ScreenHeader title="About" />
      <ScrollView contentContainerStyle={[SCROLL_CONTENT_STYLE, styles.content]}>
        <View style={styles.brand}>
          <AppMark size={72} />
          <Text role="heading" variant="title" style={styles.name}>
            Ripwise
          </Text>
          <Text variant="secondary" color="textSecondary">
            Version {version}
          </Text>
        </View>
        <Notice
          tone="warning"
          icon="safety-goggles"
          title="Before you cut"
          message={SAFETY_NOTICE}
        />
        <RowCard>
          {FACTS.map(({ icon, title, text }) => (
            <ListRow
              key={title}
              leading={<Icon name={icon} color="textSecondary" />}
              title={title}
              subtitle={text}
            />
          ))}
        </RowCard>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16 },
  brand: { alignItems: 'center', paddingVertical: 12 },
  name: { marginTop: 12 },
});
