import Fft from 'fft.js';
import times from 'lodash/times';
import {computeInBatches} from '../batches';
import {BAND_EMPHASES, convertLoudnessToPower, getBandPosition} from './bands';
import {FRAME_SAMPLES} from './frames';
import {computeBandPhases, createPhaseMatrix} from './minimumPhase';
import {getPitchHz} from './pitchScale';
import {interpolateAt} from './vectors';

const N = 256;
const NEAR = 0.15;
const FAR = -0.15;
const SHARP = 0;
const NOISE_HZ = 62.5;
const JIT_HZ = 2000;
const JIT_W = 800;
const PSM = 0;
const VW = times(160, i => Math.sin((Math.PI * i) / 160) ** 2);
const UW = VW.map(Math.sqrt);
const UG = 1;

export const synthesizeSpeech = async (envelopes, track, yieldToEventLoop) => {
  const n = track.length,
    out = new Float64Array((n + 1) * FRAME_SAMPLES),
    fft = new Fft(N),
    pm = createPhaseMatrix();
  const nb = (t, i, d) => (t[i + d] && Math.abs(t[i + d] - t[i]) < 6 ? t[i + d] - t[i] : 0);
  const pitchTrack = track.map((p, i) => p && p + PSM * (nb(track, i, 1) + nb(track, i, -1)));
  let seed = 1,
    cycle = 0,
    prev = 0;
  const rnd = () => (seed = (seed * 16807) % 2147483647) / 2147483647 - 0.5;
  await computeInBatches({count: 2 * n, batchSize: 25, yieldToEventLoop}, s => {
    const f = s >> 1,
      d = s & 1 ? 1 : -1,
      e = envelopes[f],
      near = envelopes[f + d] ?? e,
      far = envelopes[f - d] ?? e;
    const l = e.map((v, b) => v + NEAR * (near[b] - v) + FAR * (far[b] - v));
    const la = l.map(
      (v, b) =>
        0.5 *
        Math.log(
          (convertLoudnessToPower(v + SHARP * (2 * v - (l[b - 1] ?? v) - (l[b + 1] ?? v))) + 3e-9) /
            BAND_EMPHASES[b],
        ),
    );
    const p = pitchTrack[f],
      hz0 = p ? getPitchHz(p + 0.25 * nb(pitchTrack, f, d)) : NOISE_HZ;
    const ph = p ? computeBandPhases(pm, la) : null;
    const spec = new Float64Array(2 * N),
      per = new Float64Array(2 * N);
    for (let h = 1; h * hz0 < 3850; h++) {
      const hz = h * hz0,
        pos = getBandPosition(hz),
        a = Math.sqrt(hz0) * Math.exp(interpolateAt(la, pos)) * (p ? 1 : UG);
      const q = p
        ? interpolateAt(ph, pos) + (Math.max(0, hz - JIT_HZ) / JIT_W) * rnd()
        : 2 * Math.PI * rnd();
      spec[2 * h] = a * Math.cos(q);
      spec[2 * h + 1] = -a * Math.sin(q);
    }
    fft.transform(per, spec);
    cycle = (cycle + (80 * (hz0 + prev)) / 2 / 8000) % 1;
    prev = hz0;
    const w = p ? VW : UW;
    for (let i = 0; i < 160; i++) {
      const pos = (cycle + 8 + ((i - 80) * hz0) / 8000) * N,
        k = Math.floor(pos),
        a = per[2 * (k % N)],
        b = per[2 * ((k + 1) % N)];
      out[s * 80 + i] += w[i] * (a + (pos - k) * (b - a));
    }
  });
  const o = out.subarray(40, 40 + n * FRAME_SAMPLES);
  const gain = 26000 / o.reduce((m, v) => Math.max(m, Math.abs(v)), 5);
  return Int16Array.from(o, v => v * gain);
};
