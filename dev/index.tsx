import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { parseDevOptions } from './options';
import { seedSampleGarage } from './sampleGarage';
import { createDevServices } from './services/createDevServices';

async function startApp(): Promise<void> {
  const options = parseDevOptions(location.search);
  const services = await createDevServices(options);
  if (options.garage === 'sample') await seedSampleGarage(services);
  registerRootComponent(() => <App services={services} />);
}

void startApp();
