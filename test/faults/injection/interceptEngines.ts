import type { Adapters } from '../../../src/ports/Adapters';
import type { FaultInjector } from './createFaultInjector';

const ENGINE_PORTS = [
  'audioDecoder',
  'embedder',
  'imageConverter',
  'languageModel',
  'modelSource',
  'pdfTextExtractor',
  'purchaseGateway',
  'speechRecognizer',
  'voiceActivityDetector',
] as const;

/** These resolve with an engine or a document, whose methods are intercepted too. */
const OPENING_METHODS = ['load', 'open'];
const WORKING_METHODS = [
  'complete',
  'convertToJpeg',
  'decode',
  'detectSpeech',
  'embed',
  'extractPageText',
  'fetchRange',
  'finishTransaction',
  'listTransactions',
  'purchasePass',
  'transcribe',
];

type Method = (...values: unknown[]) => Promise<unknown>;

function interceptMethods(portName: string, target: object, injector: FaultInjector): object {
  function wrapMethod(name: string, method: Method): Method {
    return async (...values) => {
      const run = () => method(...values);
      const result = await injector.intercept({ label: `${portName}.${name}`, kind: 'engine', run });
      return OPENING_METHODS.includes(name) ? interceptMethods(portName, result as object, injector) : result;
    };
  }
  const wrappedMethods = Object.entries(target)
    .filter(([name]) => OPENING_METHODS.includes(name) || WORKING_METHODS.includes(name))
    .map(([name, method]) => [name, wrapMethod(name, method as Method)] as const);
  return { ...target, ...Object.fromEntries(wrappedMethods) };
}

/** Returns the engine ports of `adapters`, routed through `injector`. */
export function interceptEngines(adapters: Adapters, injector: FaultInjector): Partial<Adapters> {
  return Object.fromEntries(
    ENGINE_PORTS.map((name) => [name, interceptMethods(name, adapters[name], injector)]),
  );
}
