import { Badge } from '../../components/Badge';
import { formatCodePreview } from '../../utils/formatDigits';
import { getT9Code } from '../search/t9';

export function formatLabelCode(label: string): string {
  return formatCodePreview(getT9Code(label));
}

/** The first digits of `label`'s code. Renders nothing for a blank label. */
export function CodeBadge({ label }: { label: string }) {
  return label.trim() === '' ? null : <Badge label={formatLabelCode(label)} />;
}
