export { createPhoneBackend, keychainPersistence } from './backend';
export { createPhoneServices } from './phoneServices';
