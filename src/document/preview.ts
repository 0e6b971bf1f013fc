import { type Matrix } from '../geometry/matrix';
import { type Design } from './design';
import { type NodeId } from './node';

/** The uncommitted state of a gesture or slider drag. */
export interface Preview {
  /** The nodes that the transaction edits. */
  nodeIds: readonly NodeId[];
  /** The edited design, reduced to the root nodes that contain `nodeIds`. */
  subdesign: Design;
  /** A page-space matrix that is drawn over `nodeIds` and not yet applied to `subdesign`. */
  matrix: Matrix | null;
}
