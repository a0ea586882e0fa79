export { FieldScreen } from './components/FieldScreen';
export { TicketDetail } from './components/TicketDetail';
export { TicketFormScreen } from './components/TicketFormScreen';
