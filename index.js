import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices();

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
