import type { LengthFormat, Project } from '../../types';
import { parseKerf, parseTrim } from '../../utils/validation';
import { LengthSettingRow, RowCard, SectionHeader } from '../components';
import { MaterialOverrideNote } from './MaterialOverrideNote';
import { TrimmedEdgeToggles } from './TrimmedEdgeToggles';
import { useProjectSetter } from './useProjectSetter';

export function SawSettings({ project, format }: { project: Project; format: LengthFormat }) {
  const createSetter = useProjectSetter(project.id);
  return (
    <>
      <SectionHeader title="Saw" />
      <RowCard key={`saw-${project.units}`}>
        <LengthSettingRow
          label="Kerf"
          description="Width of the cut your blade makes"
          valueMm={project.kerfMm}
          format={format}
          parseText={parseKerf}
          onChange={createSetter('kerfMm')}
        />
        <LengthSettingRow
          label="Edge trim"
          description="Taken off each edge ticked below"
          valueMm={project.edgeTrimMm}
          format={format}
          parseText={parseTrim}
          onChange={createSetter('edgeTrimMm')}
        >
          <TrimmedEdgeToggles
            edges={project.trimmedEdges}
            onChange={createSetter('trimmedEdges')}
          />
        </LengthSettingRow>
        <LengthSettingRow
          label="End trim"
          description="Taken off each end of a length"
          valueMm={project.endTrimMm}
          format={format}
          parseText={parseTrim}
          onChange={createSetter('endTrimMm')}
        />
      </RowCard>
      <MaterialOverrideNote projectId={project.id} format={format} />
    </>
  );
}
