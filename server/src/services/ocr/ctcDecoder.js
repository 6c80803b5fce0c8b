const BLANK_SYMBOL = '';
const SPACE_SYMBOL = ' ';
const MIN_PROBABILITY = 0.001;
const MIN_PEAK_PROBABILITY = 0.08;

/** One character spans one or two frames, so a longer run may be two characters that merged. */
const MIN_MERGED_FRAME_COUNT = 3;
const MERGED_PROBABILITY = 0.5;

/** Folds a dictionary entry to a capital, a digit or SPACE_SYMBOL. Other scripts give null. */
const toSymbol = (entry) => {
  const character = entry.normalize('NFKC');
  if (['l', '|'].includes(character)) return 'I';
  if (/^[a-z0-9]$/i.test(character)) return character.toUpperCase();
  return /^[\p{P}\p{S}\s]$/u.test(character) ? SPACE_SYMBOL : null;
};

const toGlyph = ({ [BLANK_SYMBOL]: _blank, [SPACE_SYMBOL]: _space, ...glyph }) => glyph;

const findBestSymbol = (probabilities) =>
  Object.keys(probabilities).reduce(
    (best, symbol) => (probabilities[symbol] > (probabilities[best] ?? 0) ? symbol : best),
    BLANK_SYMBOL,
  );

/** The best symbol of a frame or, instead of a blank, a character whose probability peaks there. */
const findFrameSymbol = (frames, index) => {
  const bestSymbol = findBestSymbol(frames[index]);
  if (bestSymbol !== BLANK_SYMBOL) return bestSymbol;
  const character = findBestSymbol(toGlyph(frames[index]));
  const neighbours = [index - 1, index + 1].map((other) => frames[other]?.[character] ?? 0);
  return frames[index][character] > Math.max(MIN_PEAK_PROBABILITY, ...neighbours)
    ? character
    : BLANK_SYMBOL;
};

/** Groups consecutive frames that have the same symbol. `peak` is a run's most confident frame. */
const listRuns = (frames) => {
  const runs = [];
  for (const [index, frame] of frames.entries()) {
    const symbol = findFrameSymbol(frames, index);
    if (runs.at(-1)?.symbol !== symbol) runs.push({ symbol, peak: frame, frameCount: 0 });
    const run = runs.at(-1);
    run.frameCount += 1;
    if (frame[symbol] > run.peak[symbol]) run.peak = frame;
  }
  return runs.filter(({ symbol }) => symbol !== BLANK_SYMBOL);
};

const listRunGlyphs = ({ symbol, peak, frameCount }) =>
  frameCount < MIN_MERGED_FRAME_COUNT
    ? [toGlyph(peak)]
    : [toGlyph(peak), { [symbol]: MERGED_PROBABILITY }];

/**
 * Creates a greedy CTC decoder from the recognition model's output tensor to words of glyphs. The
 * model's classes are the blank, each entry of `dictionary`, then the space.
 */
export const createCtcDecoder = (dictionary) => {
  const classes = [BLANK_SYMBOL, ...dictionary.map(toSymbol), SPACE_SYMBOL]
    .map((symbol, index) => ({ symbol, index }))
    .filter(({ symbol }) => symbol !== null);

  const readFrame = (data, offset) => {
    const probabilities = {};
    for (const { symbol, index } of classes) {
      const probability = data[offset + index];
      if (probability < MIN_PROBABILITY) continue;
      probabilities[symbol] = (probabilities[symbol] ?? 0) + probability;
    }
    return probabilities;
  };

  return ({ data, dims: [, frameCount, classCount] }) => {
    const frames = Array.from({ length: frameCount }, (_, index) =>
      readFrame(data, index * classCount),
    );
    const words = [[]];
    for (const run of listRuns(frames)) {
      if (run.symbol === SPACE_SYMBOL) words.push([]);
      else words.at(-1).push(...listRunGlyphs(run));
    }
    return words.filter((word) => word.length > 0);
  };
};
