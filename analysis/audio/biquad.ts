/** A second-order Butterworth filter that keeps its state from one block to the next. */
export class Biquad {
  private readonly gain: number;
  private readonly middleTap: number;
  private readonly feedback1: number;
  private readonly feedback2: number;
  /** A typed array, so that the engine does not box the state inside the loop. */
  private readonly state = new Float64Array(2);

  constructor(type: 'lowpass' | 'highpass', cutoffHz: number, sampleRate: number) {
    const angle = (2 * Math.PI * cutoffHz) / sampleRate;
    const alpha = Math.sin(angle) / Math.SQRT2;
    const sign = type === 'lowpass' ? 1 : -1;
    this.gain = (1 - sign * Math.cos(angle)) / 2 / (1 + alpha);
    this.middleTap = 2 * sign;
    this.feedback1 = (-2 * Math.cos(angle)) / (1 + alpha);
    this.feedback2 = (1 - alpha) / (1 + alpha);
  }

  /** Filters `block` in place. */
  process(block: Float32Array): void {
    const { gain, middleTap, feedback1, feedback2 } = this;
    const { length } = block;
    let state1 = this.state[0];
    let state2 = this.state[1];
    for (let index = 0; index < length; index++) {
      const state = block[index] - feedback2 * state2 - feedback1 * state1;
      block[index] = gain * (state + middleTap * state1 + state2);
      state2 = state1;
      state1 = state;
    }
    this.state[0] = state1;
    this.state[1] = state2;
  }
}
