export { DevicesPage } from './DevicesPage';
export { MemberDevices } from './MemberDevices';
