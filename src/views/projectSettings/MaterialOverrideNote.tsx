import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectProjectInput } from '../../store/projects/projectSelectors';
import type { LengthFormat, Material } from '../../types';
import { formatLength, formatMaterialName } from '../../utils/length';
import { Icon, ListRow, RowCard } from '../components';

function describeOverrides({ kerfMm, trimMm }: Material, format: LengthFormat): string {
  const overrides = [
    kerfMm !== null && `kerf of ${formatLength(kerfMm, format)}`,
    trimMm !== null && `trim of ${formatLength(trimMm, format)}`,
  ];
  return `Uses its own ${overrides.filter(Boolean).join(' and ')}`;
}

interface MaterialOverrideNoteProps {
  projectId: string;
  format: LengthFormat;
}

/** Lists the project's materials that ignore its kerf or trim. */
export function MaterialOverrideNote({ projectId, format }: MaterialOverrideNoteProps) {
  const navigation = useNavigation();
  const input = useAppSelector(state => selectProjectInput(state, projectId));
  const materials = (input?.materials ?? []).filter(
    material => material.kerfMm !== null || material.trimMm !== null,
  );
  if (materials.length === 0) return null;
  return (
    <RowCard style={styles.card}>
      {materials.map(material => (
        <ListRow
          key={material.id}
          title={formatMaterialName(material, format)}
          subtitle={describeOverrides(material, format)}
          trailing={<Icon name="chevron-right" color="textSecondary" />}
          onPress={() => navigation.navigate('MaterialForm', { format, materialId: material.id })}
        />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({ card: { marginTop: 10 } });
