import { ConsoleApp } from '../../../console/ConsoleApp';
import { mountPage } from '../../../console/services/mountPage';
import { applyPresetSession } from '../presetSession';
import { createCoreStandIns } from '../standIns/coreServices';

const services = createCoreStandIns('console');

applyPresetSession(services).then(() =>
  mountPage(<ConsoleApp services={services} />)
);
