import '@expo/metro-runtime';
import { createApp } from '@daily-routine/mobile/src/create-app';
import { registerRootComponent } from 'expo';
import { connectToControlServer } from './control-client';
import { createPreviewPhone } from './phone/create-preview-phone';
import { PhoneScreen } from './phone/PhoneScreen';
import { exposeFakes } from './phone/exposed-fakes';
import { parsePreviewOptions } from './preview-options';
import { PreviewPage } from './PreviewPage';

async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(window.location.search);
  const controlClient = await connectToControlServer(options.controlUrl);

  if (!options.isFrameless) {
    registerRootComponent(() => <PreviewPage options={options} controlClient={controlClient} />);
    return;
  }

  const { platform, fakes } = createPreviewPhone(options, controlClient);
  const App = createApp(platform);
  registerRootComponent(() => (
    <PhoneScreen fakes={fakes}>
      <App />
    </PhoneScreen>
  ));
  exposeFakes(fakes);
}

void startPreview();
