import type { Task } from '../../../../domain/records';
import type { Records } from '../../../../domain/RecordStore';

export interface OrderSheetProps {
  task: Task;
  /** "Muck at L4 Heading 12". */
  title: string;
  from: Records | undefined;
  onClose: () => void;
}
