import { useAppSelector } from '../../store/hooks';
import { selectDisplayFormat } from '../../store/projects/projectSelectors';
import { selectProject } from '../../store/projects/projectsSlice';
import { parseTrim } from '../../utils/validation';
import {
  Card,
  ChoiceSection,
  FormBody,
  getFineFormat,
  LengthSettingRow,
  RowCard,
  SectionHeader,
  SwitchRow,
} from '../components';
import { OptimizeButton } from '../project/OptimizeButton';
import type { ProjectTabProps } from '../project/projectTab';
import {
  CUT_DIRECTION_CHOICES,
  listUnitChoices,
  OBJECTIVE_CHOICES,
  PRECISION_CHOICES,
  STAGE_LIMIT_CHOICES,
} from './choices';
import { CurrencyRow } from './CurrencyRow';
import { SawSettings } from './SawSettings';
import { useProjectSetter } from './useProjectSetter';

export function ProjectSettingsTab({ projectId, onShowTab }: ProjectTabProps) {
  const createSetter = useProjectSetter(projectId);
  const project = useAppSelector(state => selectProject(state, projectId));
  const format = getFineFormat(useAppSelector(state => selectDisplayFormat(state, projectId)));
  if (!project) return null;

  return (
    <FormBody buttons={<OptimizeButton projectId={projectId} onShowTab={onShowTab} />}>
      <ChoiceSection
        title="Units"
        choices={listUnitChoices(project.fractionDenominator)}
        value={project.units}
        onChange={createSetter('units')}
      />
      {project.units === 'in_frac' && (
        <ChoiceSection
          title="Precision"
          choices={PRECISION_CHOICES}
          value={project.fractionDenominator}
          onChange={createSetter('fractionDenominator')}
        />
      )}

      <SawSettings project={project} format={format} />

      <ChoiceSection
        title="First cut"
        choices={CUT_DIRECTION_CHOICES}
        value={project.cutDirection}
        onChange={createSetter('cutDirection')}
      />
      <ChoiceSection
        title="Aim for"
        choices={OBJECTIVE_CHOICES}
        value={project.objective}
        onChange={createSetter('objective')}
      />
      <ChoiceSection
        title="Simpler cutting"
        choices={STAGE_LIMIT_CHOICES}
        value={project.maxStageCount}
        onChange={createSetter('maxStageCount')}
      />

      <SectionHeader title="Edge banding" />
      <RowCard key={`banding-${project.units}`}>
        <LengthSettingRow
          label="Allowance"
          description="Extra band to buy for each edge"
          valueMm={project.bandingAllowanceMm}
          format={format}
          parseText={parseTrim}
          onChange={createSetter('bandingAllowanceMm')}
        />
        <SwitchRow
          label="Deduct band thickness"
          description="Saw parts smaller, so that they finish at the size you entered"
          isOn={project.isBandingDeducted}
          onChange={createSetter('isBandingDeducted')}
        />
      </RowCard>

      <SectionHeader title="Prices" />
      <Card>
        <CurrencyRow currency={project.currency} onChange={createSetter('currency')} />
      </Card>
    </FormBody>
  );
}
