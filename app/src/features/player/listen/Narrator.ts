import { estimateSpokenIndex } from '@lanyard/domain/player/sentences';
import { createStore } from 'zustand/vanilla';
import type { Speech } from '../../../services/speech/Speech';
import { playRecording } from './playRecording';
import type { Passage, Script, Segment } from './script';

export type NarrationFailure = { type: 'noVoice'; language: string } | { type: 'playback' };

interface NarratorState {
  /** True while each new screen is read without a tap. */
  isAutomatic: boolean;
  isReading: boolean;
  activeSegment: Segment | null;
  failure: NarrationFailure | null;
}

type ResolveMediaUri = (mediaKey: string) => Promise<string>;

/** Reads the current screen aloud. Its state is a store, so a new sentence renders only the text. */
export class Narrator {
  readonly store = createStore<NarratorState>(() => ({
    isAutomatic: false,
    isReading: false,
    activeSegment: null,
    failure: null,
  }));
  private script: Script = [];
  private resolveMediaUri: ResolveMediaUri | undefined;
  private controller: AbortController | undefined;

  constructor(private readonly speech: Speech) {}

  setScript(script: Script, resolveMediaUri: ResolveMediaUri): void {
    this.script = script;
    this.resolveMediaUri = resolveMediaUri;
    this.store.setState({ failure: null });
    if (this.store.getState().isAutomatic) void this.read(script);
  }

  /** Reads this screen, and each later one until `turnOff`. */
  turnOn(): void {
    this.store.setState({ isAutomatic: true });
    void this.read(this.script);
  }

  turnOff(): void {
    this.store.setState({ isAutomatic: false, failure: null });
    this.stop();
  }

  /** Leaves `isAutomatic` unchanged. */
  stop(): void {
    if (!this.controller) return;
    this.controller.abort();
    this.controller = undefined;
    // The worker cannot act on a failure to stop, so it is not reported.
    this.speech.stop().catch(() => undefined);
    this.store.setState({ isReading: false, activeSegment: null });
  }

  async read(script: Script): Promise<void> {
    this.stop();
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.store.setState({ isReading: true, failure: null });
    try {
      for (const passage of script) {
        if (!(await this.playNarration(passage, signal))) await this.speakSegments(passage.segments, signal);
      }
    } catch {
      if (!signal.aborted) this.store.setState({ failure: { type: 'playback' } });
    }
    if (!signal.aborted) this.stop();
  }

  /** Resolves with false when the passage has no recording that plays. */
  private async playNarration({ narrationKey, segments }: Passage, signal: AbortSignal): Promise<boolean> {
    if (!narrationKey || !this.resolveMediaUri || signal.aborted) return false;
    const texts = segments.map(({ text }) => text);
    try {
      await playRecording(await this.resolveMediaUri(narrationKey), signal, (fraction) =>
        this.store.setState({ activeSegment: segments[estimateSpokenIndex(texts, fraction)] ?? null }),
      );
      return true;
    } catch {
      return false;
    }
  }

  private async speakSegments(segments: Segment[], signal: AbortSignal): Promise<void> {
    for (const segment of segments) {
      const { text, language } = segment;
      const hasVoice = await this.speech.hasVoice(language);
      if (signal.aborted) return;
      if (!hasVoice) return this.store.setState({ failure: { type: 'noVoice', language } });

      this.store.setState({ activeSegment: segment });
      const outcome = await this.speech.speak(text, language);
      // The system can stop speech too, as for a phone call.
      if (outcome === 'stopped' && !signal.aborted) this.stop();
    }
  }
}
