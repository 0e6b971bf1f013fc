import { action, makeObservable, observableRef } from 'mobx';

export type PanelId =
  | 'layers'
  // Inserting
  | 'shapes'
  | 'icons'
  | 'emoji'
  | 'addText'
  | 'addImage'
  | 'addQr'
  // Any selection
  | 'fill'
  | 'stroke'
  | 'shadow'
  | 'opacity'
  | 'selectionColors'
  | 'shapeParameters'
  | 'position'
  | 'align'
  | 'combine'
  // Text
  | 'textContent'
  | 'font'
  | 'textFormat'
  | 'textColor'
  | 'textOutline'
  // Image
  | 'placePhoto'
  | 'imageAdjustments'
  | 'imageCorners'
  | 'imageBorder'
  // QR code
  | 'qrContent'
  | 'qrColors'
  // Page
  | 'background'
  | 'designColors'
  | 'pageSize';

const INSERTING_PANEL_IDS: readonly PanelId[] = [
  'shapes',
  'icons',
  'emoji',
  'addText',
  'addImage',
  'addQr',
];

/** The panel that is open: a sheet on phones, and the content of the dock on tablets. */
export class PanelStore {
  openPanelId: PanelId | null = null;
  /** The strip stays beneath the canvas while panels open and close. */
  isPageStripOpen = false;

  constructor() {
    makeObservable(this, {
      openPanelId: observableRef,
      isPageStripOpen: observableRef,
      openPanel: action,
      closePanel: action,
      togglePageStrip: action,
    });
  }

  /** True while the open panel adds a node instead of editing the selection or the page. */
  get isInserting(): boolean {
    return this.openPanelId !== null && INSERTING_PANEL_IDS.includes(this.openPanelId);
  }

  openPanel(panelId: PanelId): void {
    this.openPanelId = panelId;
  }

  togglePanel(panelId: PanelId): void {
    if (this.openPanelId === panelId) this.closePanel();
    else this.openPanel(panelId);
  }

  closePanel(): void {
    this.openPanelId = null;
  }

  togglePageStrip(): void {
    this.isPageStripOpen = !this.isPageStripOpen;
  }
}
