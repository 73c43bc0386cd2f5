export { WatchLabelScreen as default } from '../../../../features/watches/watch-label-screen';
