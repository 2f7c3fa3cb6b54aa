import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { JobProgress } from '../../../services/types';
import type { Job } from '../../../types';
import { formatStockCount, getBadge } from '../../../utils/report';
import { formatCount, formatInteger } from '../../../utils/text';
import { Icon, ROW_STYLE, Text } from '../../components';
import { useTheme } from '../../theme';
import { BadgeTag } from '../BadgeTag';

interface JobProgressRowProps {
  name: string;
  job: Job;
  progress: JobProgress | null;
  isActive: boolean;
}

function describeProgress(job: Job, progress: JobProgress | null): string {
  if (progress === null) {
    return 'Making a first plan';
  }
  const { isFinished, newStockCount, offcutStockCount, proof } = progress;
  if (newStockCount === 0) {
    return offcutStockCount > 0 ? formatCount(offcutStockCount, 'offcut') : 'Nothing placed';
  }
  const stock = formatStockCount(newStockCount, job.kind);
  if (isFinished) {
    return stock;
  }
  return proof.lowerBound > 0 && proof.lowerBound < newStockCount
    ? `Best so far ${stock} · at least ${formatInteger(proof.lowerBound)} needed`
    : `Best so far ${stock}`;
}

function StatusIcon({ progress, isActive }: Pick<JobProgressRowProps, 'progress' | 'isActive'>) {
  const { colors } = useTheme();
  if (progress?.isFinished) {
    return progress.newStockCount + progress.offcutStockCount > 0 ? (
      <Icon name="check-circle" color="success" size={24} />
    ) : (
      <Icon name="alert-outline" color="warning" size={24} />
    );
  }
  return isActive ? (
    <ActivityIndicator aria-hidden color={colors.primary} />
  ) : (
    <Icon name="clock-outline" color="textSecondary" />
  );
}

export function JobProgressRow({ name, job, progress, isActive }: JobProgressRowProps) {
  const badge = progress?.isFinished && getBadge(job, progress.proof, progress.newStockCount);
  const hasBadge = badge && badge.isProven && badge.condition === null;

  return (
    <View style={ROW_STYLE}>
      <View style={styles.status}>
        <StatusIcon progress={progress} isActive={isActive} />
      </View>
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text weight="semiBold">{name}</Text>
          <Text variant="secondary" color="textSecondary">
            {describeProgress(job, progress)}
          </Text>
        </View>
        {hasBadge && progress.newStockCount > 0 && <BadgeTag badge={badge} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { minWidth: 24, alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  texts: { flexShrink: 1 },
});
