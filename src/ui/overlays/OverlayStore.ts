import { action, makeObservable, observableRef } from 'mobx';

import { type DialogRequest } from './Dialog';
import { type MenuRequest } from './Menu';
import { type ToastRequest } from './Toast';

type Identified<Request> = Request & { id: number };

/** The open overlays. Dialogs queue; a new menu or toast replaces the current one. */
export class OverlayStore {
  dialogQueue: readonly Identified<DialogRequest>[] = [];
  menu: Identified<MenuRequest> | null = null;
  toast: Identified<ToastRequest> | null = null;
  private nextId = 0;

  constructor() {
    makeObservable(this, {
      dialogQueue: observableRef,
      menu: observableRef,
      toast: observableRef,
      showDialog: action,
      closeDialog: action,
      showMenu: action,
      closeMenu: action,
      showToast: action,
      closeToast: action,
    });
  }

  get dialog(): Identified<DialogRequest> | null {
    return this.dialogQueue[0] ?? null;
  }

  showDialog = (request: DialogRequest): void => {
    this.menu = null;
    this.dialogQueue = [...this.dialogQueue, { ...request, id: this.nextId++ }];
  };

  closeDialog = (): void => {
    this.dialogQueue = this.dialogQueue.slice(1);
  };

  showMenu = (request: MenuRequest): void => {
    this.menu = { ...request, id: this.nextId++ };
  };

  closeMenu = (): void => {
    this.menu = null;
  };

  showToast = (request: ToastRequest): void => {
    this.toast = { ...request, id: this.nextId++ };
  };

  closeToast = (): void => {
    this.toast = null;
  };
}
