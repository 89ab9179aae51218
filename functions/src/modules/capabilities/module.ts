import { getCapabilitiesEndpoint } from '@cuebook/core/api/capabilities';
import { defineRoute, type ServerModule } from '../../runtime/serverModule';

export const capabilitiesModule: ServerModule = {
  routes: [
    defineRoute(getCapabilitiesEndpoint, async (context) => ({
      recognitionLanguages: [...context.speechRecognizer.languages],
      translationLanguages: [...context.translator.languages],
      voiceLanguages: [...context.speechSynthesizer.languages],
    })),
  ],
};
