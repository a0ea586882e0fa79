import { mountPage } from '../../../console/services/mountPage';
import { App } from '../../../src/App';
import type { AppServices } from '../../../src/types/services';
import { createTestPush } from '../../testPush';
import { applyPresetSession } from '../presetSession';
import { createCoreStandIns } from '../standIns/coreServices';
import { recordDeviceEvent } from '../standIns/deviceEvents';
import { documents } from '../standIns/documents';
import { geolocator } from '../standIns/geolocator';
import { notifier } from '../standIns/notifier';
import { PdfView } from '../standIns/PdfView';
import { PositionMap } from '../standIns/PositionMap';
import { getSwitch } from '../switches';

const services: AppServices = {
  ...createCoreStandIns('app'),
  shareText: async (text) => recordDeviceEvent('shareText', text),
  geolocator,
  PositionMap,
  documents,
  PdfView,
  notifier,
  push: getSwitch('push') === 'on' ? createTestPush() : undefined,
};

applyPresetSession(services).then(() => mountPage(<App services={services} />));
