export { TraceScreen as default } from '../../screens/trace/TraceScreen';
