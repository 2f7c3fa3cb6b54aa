import type { Badge } from '../../utils/report';
import { Tag } from '../components';

export function BadgeTag({ badge }: { badge: Badge }) {
  return badge.isProven ? (
    <Tag label={badge.label} tone="success" icon="check-decagram" />
  ) : (
    <Tag label={badge.label} />
  );
}
