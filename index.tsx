import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { Root } from './src/Root';
import { openDeviceDatabase } from './src/services/database';
import { createDocumentFileStorage } from './src/services/deviceFileStorage';
import { createPhoneServices } from './src/services/phoneServices';
import { reportError } from './src/services/reportError';
import { openDrawingStore } from './src/storage/openDrawingStore';

const services = createPhoneServices();

function openStore() {
  return openDrawingStore({ openDatabase: openDeviceDatabase, files: createDocumentFileStorage() });
}

function PhoneApp() {
  return <Root services={services} openStore={openStore} />;
}

preventAutoHideAsync().catch(reportError);
registerRootComponent(PhoneApp);
