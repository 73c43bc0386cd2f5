export { SessionSummaryScreen as default } from '../../../../../features/summary/session-summary-screen';
