export { buildConsole as setup } from '../../../dev/src/consoleSetup';
