import * as engine from 'expo-speech';
import { beforeEach, expect, test, vi } from 'vitest';
import { deviceSpeech } from './speech';

vi.mock('expo-speech', () => ({
  getAvailableVoicesAsync: vi.fn(),
  speak: vi.fn(),
  stop: vi.fn(),
  VoiceQuality: { Enhanced: 'Enhanced' },
}));

const voice = { identifier: 'pt-br-x-afs-local', language: 'pt-BR' };

beforeEach(() => {
  vi.resetAllMocks();
  vi.useFakeTimers();
});

test('network voices are left out and the best come first, even after an empty list', async () => {
  engine.getAvailableVoicesAsync.mockRejectedValueOnce(new Error('No list yet'));
  expect(await deviceSpeech.voices()).toEqual([]);
  engine.getAvailableVoicesAsync.mockResolvedValue([
    { identifier: 'com.apple.eloquence.es-ES.Grandpa' },
    { identifier: 'es-es-x-eea-network', quality: 'Enhanced' },
    { identifier: 'remote', localService: false },
    { identifier: 'compact' },
    { identifier: 'enhanced', quality: 'Enhanced' },
  ]);
  const identifiers = (await deviceSpeech.voices()).map(({ identifier }) => identifier);
  expect(identifiers).toEqual(['enhanced', 'compact', 'com.apple.eloquence.es-ES.Grandpa']);
});

test('a voice list that never arrives is empty', async () => {
  engine.getAvailableVoicesAsync.mockReturnValue(new Promise(() => {}));
  const [voices] = await Promise.all([deviceSpeech.voices(), vi.runAllTimersAsync()]);
  expect(voices).toEqual([]);
});

test('speaking stops what came before, and names the voice and the bare language', async () => {
  engine.speak.mockImplementation((_text, { onStart }) => onStart());
  const first = deviceSpeech.speak('Olá.', 'pt-BR', voice);
  await vi.runAllTimersAsync();
  engine.speak.mockImplementation((_text, { onDone }) => onDone());
  await Promise.all([first, deviceSpeech.speak('Obrigado.', 'pt-BR', voice)]);
  expect(engine.stop.mock.invocationCallOrder[1]).toBeLessThan(engine.speak.mock.invocationCallOrder[1]);
  expect(engine.speak.mock.lastCall).toMatchObject(['Obrigado.', { voice: voice.identifier, language: 'pt' }]);
});

test('a voice that never starts is a failure', async () => {
  const speaking = deviceSpeech.speak('Olá.', 'pt-BR', voice);
  await Promise.all([expect(speaking).rejects.toThrow('did not start'), vi.runAllTimersAsync()]);
});
