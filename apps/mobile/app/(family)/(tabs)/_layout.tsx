export { TabsLayout as default } from '../../../src/application/tabs-layout';
