import { Dialog } from '@/components/Dialog';

import type { OutcomeText } from './outcomeText';

interface Props {
  /** The dialog is closed while this is null. */
  outcome: OutcomeText | null;
  onClose(): void;
}

export function OutcomeDialog({ outcome, onClose }: Props) {
  return outcome && <Dialog {...outcome} closeLabel="OK" onClose={onClose} />;
}
