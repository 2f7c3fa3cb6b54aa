import { useAppSelector } from '../../store/hooks';
import { selectMaterialsById } from '../../store/materials/materialsSlice';
import type { LengthFormat } from '../../types';
import { formatMaterialName } from '../../utils/length';
import { formatCount } from '../../utils/text';
import { SectionHeader } from '../components';
import type { HeaderItem } from './partListItems';

export function MaterialHeader({ item, format }: { item: HeaderItem; format: LengthFormat }) {
  const material = useAppSelector(state => selectMaterialsById(state)[item.materialId]);
  return (
    <SectionHeader
      title={formatMaterialName(material, format)}
      detail={formatCount(item.partCount, 'part')}
    />
  );
}
