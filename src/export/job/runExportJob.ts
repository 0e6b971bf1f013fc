import {
  type DialogResult,
  type FileSystem,
  type OutputFile,
  type Services,
} from '../../services/services';
import { yieldToEventLoop } from '../../services/yieldToEventLoop';
import { type ReportProgress } from '../designSequence';
import { createUniqueNameGenerator } from './fileNames';
import { type CreateFile } from './planFiles';

const EXPORT_DIRECTORY = 'cache/exports';
/** A timer fires a frame later at best, so yielding after every quick page would dominate a job. */
const YIELD_INTERVAL_MS = 100;

export type Destination = 'photos' | 'files' | 'share' | 'print';

export interface ExportProgress {
  completedCount: number;
  totalCount: number;
}

interface ExportJob {
  files: readonly CreateFile[];
  destination: Destination;
  /** Aborting stops the job before its next page. */
  signal: AbortSignal;
  /** Receives null once the files are written, before a system dialog opens. */
  onProgress(progress: ExportProgress | null): void;
}

type JobServices = Pick<Services, 'clock' | 'fileSystem' | 'mediaLibrary' | 'printer' | 'share'>;

class JobCancelledError extends Error {}

/** Writes the files to the cache directory and hands them to `destination`. */
export async function runExportJob(job: ExportJob, services: JobServices): Promise<DialogResult> {
  // Another app may read a shared file after the share sheet closes, so it stays until the next job.
  await deleteExportedFiles(services.fileSystem);
  try {
    const outputFiles = await writeFiles(job, services);
    job.onProgress(null);
    return await deliverFiles(outputFiles, job.destination, services);
  } catch (error) {
    await deleteExportedFiles(services.fileSystem);
    if (error instanceof JobCancelledError) return 'cancelled';
    throw error;
  }
}

/** Returns the files that still need to be delivered. */
async function writeFiles(job: ExportJob, services: JobServices): Promise<OutputFile[]> {
  const { fileSystem, mediaLibrary } = services;
  const reportProgress = createProgressReporter(job, services);
  const getUniqueName = createUniqueNameGenerator();
  const outputFiles: OutputFile[] = [];
  await reportProgress(0, job.files.length);
  for (const [fileIndex, createFile] of job.files.entries()) {
    const { baseName, extension, mimeType, bytes } = await createFile(reportProgress);
    await reportProgress(fileIndex + 1, job.files.length);
    const path = `${EXPORT_DIRECTORY}/${getUniqueName(baseName)}.${extension}` as const;
    await fileSystem.writeFile(path, bytes);
    if (job.destination === 'photos') {
      // Saving each image at once reports a denied permission before the others are rendered.
      await mediaLibrary.saveImage(path);
      await fileSystem.deleteFile(path);
    } else {
      outputFiles.push({ path, mimeType });
    }
  }
  return outputFiles;
}

async function deliverFiles(
  files: readonly OutputFile[],
  destination: Destination,
  { share, printer }: JobServices,
): Promise<DialogResult> {
  switch (destination) {
    case 'photos':
      return 'completed';
    case 'files':
      return share.saveFiles(files);
    case 'share':
      return share.shareFiles(files);
    case 'print':
      if (!files[0]) throw new RangeError('destination print needs one PDF, received no file');
      return printer.printPdf(files[0].path);
  }
}

/** Yields to the event loop, so that the screen can show progress and receive a cancellation. */
function createProgressReporter(job: ExportJob, { clock }: JobServices): ReportProgress {
  let lastYieldTimeMs = -Infinity;
  return async (completedCount, totalCount) => {
    if (clock.getNow().getTime() - lastYieldTimeMs >= YIELD_INTERVAL_MS) {
      job.onProgress({ completedCount, totalCount });
      await yieldToEventLoop(clock);
      lastYieldTimeMs = clock.getNow().getTime();
    }
    if (job.signal.aborted) throw new JobCancelledError();
  };
}

async function deleteExportedFiles(fileSystem: FileSystem): Promise<void> {
  for (const fileName of await fileSystem.listFileNames(EXPORT_DIRECTORY)) {
    await fileSystem.deleteFile(`${EXPORT_DIRECTORY}/${fileName}`);
  }
}
