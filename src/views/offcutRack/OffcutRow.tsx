import { useAppSelector } from '../../store/hooks';
import { selectProject } from '../../store/projects/projectsSlice';
import type { RootState } from '../../store/types';
import type { DisplayFormat, Offcut } from '../../types';
import { formatRecentDate } from '../../utils/date';
import { formatSize } from '../../utils/length';
import { STOCK_GRAIN_LABELS } from '../../utils/materials';
import { IconButton, ListRow, StockSwatch, useIsCompactWindow } from '../components';
import { useServices } from '../ServicesContext';

interface OffcutRowProps {
  offcut: Offcut;
  format: DisplayFormat;
  onDelete: (offcut: Offcut) => void;
}

/** Names the project that holds the offcut, else the one that it came from, if that exists. */
function selectProjectText(state: RootState, offcut: Offcut): string | undefined {
  const holder = selectProject(state, offcut.reservedByProjectId ?? '');
  return holder ? `In ${holder.name}` : selectProject(state, offcut.sourceProjectId ?? '')?.name;
}

function describeAddition(createdAt: string, now: Date, format: DisplayFormat): string {
  const date = formatRecentDate(createdAt, now, format.languageTag);
  return `Added ${date === 'Today' || date === 'Yesterday' ? date.toLowerCase() : date}`;
}

export function OffcutRow({ offcut, format, onDelete }: OffcutRowProps) {
  const services = useServices();
  const projectText = useAppSelector(state => selectProjectText(state, offcut));
  const hasSwatch = !useIsCompactWindow();
  const { lengthMm, widthMm, grain, createdAt } = offcut;
  const size = formatSize(lengthMm, widthMm, format);
  const origin = projectText ?? describeAddition(createdAt, services.getCurrentDate(), format);

  return (
    <ListRow
      leading={
        hasSwatch && <StockSwatch lengthMm={lengthMm} widthMm={widthMm} grain={grain} isOffcut />
      }
      title={size}
      subtitle={widthMm === null ? origin : `${STOCK_GRAIN_LABELS[grain]} · ${origin}`}
      action={
        <IconButton
          icon="trash-can-outline"
          label={`Delete offcut ${size}`}
          color="textSecondary"
          onPress={() => onDelete(offcut)}
        />
      }
    />
  );
}
