import { ConsoleApp } from '../../../console/ConsoleApp';
import { mountPage } from '../../../console/services/mountPage';
import { createCoreStandIns } from '../standIns/coreServices';

mountPage(<ConsoleApp services={createCoreStandIns('console')} />);
