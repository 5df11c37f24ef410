import { registerRootComponent } from 'expo';

import { Root } from '../src/Root';
import { openDeviceDatabase } from '../src/services/database';
import type { DrawingStore } from '../src/storage/DrawingStore';
import { openDrawingStore } from '../src/storage/openDrawingStore';

import { addServiceFaults, addStoreFaults, type FaultName } from './faults';
import { loadSampleJournal } from './sampleJournal';
import { createBrowserFileStorage } from './stand-ins/browserFileStorage';
import { createPreviewServices } from './stand-ins/previewServices';

declare global {
  /** The active faults. Change them from the browser's console or from Playwright. */
  var tingeFaults: Set<FaultName>;
}

const parameters = new URLSearchParams(location.search);
globalThis.tingeFaults = new Set(parameters.getAll('fault') as FaultName[]);

const services = addServiceFaults(createPreviewServices(), tingeFaults);

async function openStore(): Promise<DrawingStore> {
  if (tingeFaults.has('open-error')) {
    throw new Error('Injected fault: open-error');
  }

  const database = await openDeviceDatabase();
  const files = createBrowserFileStorage('documents');
  const store = await openDrawingStore({ openDatabase: () => Promise.resolve(database), files });
  const journalName = parameters.get('journal');
  if (journalName !== null) {
    await loadSampleJournal({ database, files }, journalName);
  }
  return addStoreFaults(store, tingeFaults);
}

function PreviewApp() {
  return <Root services={services} openStore={openStore} />;
}

registerRootComponent(PreviewApp);
