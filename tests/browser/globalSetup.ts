export { exportBrowserBuild as setup } from '../../dev/browserBuild';
