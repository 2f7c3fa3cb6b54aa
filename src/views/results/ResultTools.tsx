import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Report } from '../../utils/report';
import { Button } from '../components';
import { useExport } from '../export/useExport';

/** What to do next with a current result. */
export function ResultTools({ report }: { report: Report }) {
  const navigation = useNavigation();
  const projectId = report.project.id;
  const { exportLabels } = useExport(projectId);
  const buttonProps = { variant: 'outlined', size: 'small', style: styles.button } as const;
  return (
    <View style={styles.buttons}>
      <Button
        {...buttonProps}
        label="Shopping list"
        icon="cart-outline"
        onPress={() => navigation.navigate('ShoppingList', { projectId })}
      />
      <Button {...buttonProps} label="Part labels" icon="label-outline" onPress={exportLabels} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
