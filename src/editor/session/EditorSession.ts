import { action, computed, makeObservable, observableRef, reaction } from 'mobx';

import { type DesignId } from '../../document/design';
import { type LimitExceededError } from '../../document/limits';
import { type MergeList } from '../../document/mergeList';
import { type InvalidDesignError } from '../../document/validation';
import { ImageCache } from '../../images/ImageCache';
import { type ImageStore } from '../../images/ImageStore';
import { disposeGlyphRunPaths } from '../../render/skia/glyphPaths';
import { type Services } from '../../services/services';
import { type DesignRepository } from '../../storage/database/DesignRepository';
import { type DesignState } from '../../storage/designState';
import { getDesignImageIds } from '../../storage/imageReferences';
import { type SettingsRecord } from '../../storage/records/settings';
import { type TextEngine } from '../../text/textLayout';
import { createEditor, type Editor } from '../editor';
import { type ClipboardStore } from '../stores/ClipboardStore';
import { startAutoSave } from './autoSave';
import { DesignSaver, type StoredDesign } from './DesignSaver';
import { loadPageResources, startResourceLoading } from './resourceLoading';

export interface SessionDependencies {
  services: Pick<Services, 'skia' | 'clock' | 'appState' | 'haptics' | 'generateId'>;
  repository: DesignRepository;
  settings: SettingsRecord;
  textEngine: TextEngine;
  imageStore: ImageStore;
  clipboard: ClipboardStore;
}

type EditError = LimitExceededError | InvalidDesignError;

/** One open design: its editor, the resources that draw it, and its saving. */
export class EditorSession {
  readonly designId: DesignId;
  readonly editor: Editor;
  readonly saver: DesignSaver;
  mergeList: MergeList | null;
  /** The reason for the last edit that was refused. */
  rejectedEdit: EditError | null = null;
  private readonly disposers: (() => void)[] = [];

  /** Resolves once the first page can be drawn. */
  static async openDesign(
    designId: DesignId,
    dependencies: SessionDependencies,
  ): Promise<EditorSession> {
    const savedState = await dependencies.repository.loadState(designId);
    const recoverySnapshot = await dependencies.repository.loadRecoverySnapshot(designId);
    const session = new EditorSession({ savedState, recoverySnapshot }, dependencies);
    try {
      await loadPageResources(session.editor);
    } catch (error) {
      session.dispose();
      throw error;
    }
    return session;
  }

  private constructor(storedDesign: StoredDesign, dependencies: SessionDependencies) {
    const { services, repository, settings, textEngine, imageStore, clipboard } = dependencies;
    const { skia, clock, haptics, generateId } = services;
    const { design, history, mergeList } = storedDesign.savedState;
    const imageCache = new ImageCache(skia, imageStore, 'canvas');
    const getUndoLimit = () => settings.value.undoLimit;
    this.designId = design.id;
    this.mergeList = mergeList;
    this.editor = createEditor({
      design,
      history,
      clipboard,
      haptics,
      generateId,
      resources: { skia, textEngine, imageSource: imageCache },
      getUndoLimit,
      onEditRejected: (error) => this.setRejectedEdit(error),
    });
    makeObservable<this, 'setRejectedEdit'>(this, {
      mergeList: observableRef,
      rejectedEdit: observableRef,
      state: computed({ keepAlive: true }),
      setMergeList: action,
      restoreState: action,
      setRejectedEdit: action,
    });
    this.saver = new DesignSaver(this, storedDesign, { repository, settings, clock });
    this.disposers.push(
      startAutoSave(this.saver, settings, services),
      startResourceLoading(this.editor),
      reaction(
        () => this.editor.document.design,
        (editedDesign) => imageCache.evictUnusedImages(getDesignImageIds(editedDesign)),
      ),
      reaction(getUndoLimit, () => this.editor.document.applyUndoLimit()),
      () => this.editor.artworkRenderer.disposePictures(),
      () => imageCache.dispose(),
      disposeGlyphRunPaths,
    );
  }

  /** The committed state in memory, whether saved or not. */
  get state(): DesignState {
    const { design, history } = this.editor.document;
    return { design, history, mergeList: this.mergeList };
  }

  /** The list is saved with the design, and changing it is not an undo step. */
  setMergeList(mergeList: MergeList | null): void {
    this.mergeList = mergeList;
  }

  restoreState(state: DesignState): void {
    this.editor.document.restoreSnapshot(state);
    this.mergeList = state.mergeList;
  }

  /** Saves nothing. `SessionStore.closeSession` flushes the changes first. */
  dispose(): void {
    for (const disposer of this.disposers) disposer();
  }

  private setRejectedEdit(error: EditError): void {
    this.rejectedEdit = error;
  }
}
