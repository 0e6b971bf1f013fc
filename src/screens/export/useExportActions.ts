import { type DesignSequence } from '../../export/designSequence';
import { planFiles } from '../../export/job/planFiles';
import { type Destination } from '../../export/job/runExportJob';
import { AllocationError } from '../../images/errors';
import { type DesignState } from '../../storage/designState';
import { useErrorDialog } from '../../ui/hooks/useErrorDialog';
import { useDialog } from '../../ui/overlays/useDialog';
import {
  getAllowedScale,
  getExportedSequence,
  getFileOptions,
  isRasterFormat,
  type ExportSettings,
  type SettingsProps,
} from './exportSettings';
import { formatScaledSize } from './scaleText';
import { useDesignFilePlanner } from './useDesignFilePlanner';
import { useExportJob } from './useExportJob';

/** Starts exports from the screen's settings, and explains their failures. */
export function useExportActions(
  sequence: DesignSequence,
  designState: DesignState | null,
  onChange: SettingsProps['onChange'],
) {
  const dialog = useDialog();
  const showError = useErrorDialog();
  const planDesignFile = useDesignFilePlanner();
  const { progress, runJob, cancelJob } = useExportJob();

  async function startExport(destination: Destination, settings: ExportSettings): Promise<void> {
    const { format, scale } = settings;
    try {
      await exportFiles(destination, settings);
    } catch (error) {
      if (error instanceof AllocationError && isRasterFormat(format)) {
        const failedScale = getAllowedScale(sequence.getDesign(0), scale, format);
        await offerSmallerScale(destination, { ...settings, scale: getSmallerScale(failedScale) });
      } else {
        await showError(error, { onRetry: () => startExport(destination, settings) });
      }
    }
  }

  async function exportFiles(destination: Destination, settings: ExportSettings): Promise<void> {
    if (settings.format !== 'design') {
      const options = getFileOptions(settings.format, sequence.getDesign(0), settings);
      const exportedSequence = getExportedSequence(sequence, settings);
      await runJob(destination, (resources) => planFiles(exportedSequence, options, resources));
      return;
    }
    const request = {
      isShared: destination === 'share',
      includeMergeList: settings.includesMergeList,
    };
    const createFile = designState && (await planDesignFile(designState, request));
    if (createFile) await runJob(destination, () => [createFile]);
  }

  async function offerSmallerScale(destination: Destination, settings: ExportSettings) {
    const { scale } = settings;
    const size = formatScaledSize(sequence.getDesign(0), scale);
    const isAccepted = await dialog.confirmAction({
      title: 'Not enough memory',
      message: `This device can't make an image that large. ${size} may fit.`,
      confirmLabel: scale >= 1 ? `Export at ${scale}×` : 'Export smaller',
    });
    if (!isAccepted) return;
    onChange({ scale });
    await startExport(destination, settings);
  }

  return { progress, startExport, cancelExport: cancelJob };
}

/** Below 1×, each step halves the pixel count. */
function getSmallerScale(scale: number): number {
  return scale > 1 ? scale - 1 : scale * Math.SQRT1_2;
}
