const BLANK = '';
const SPACE = ' ';
const MIN_PROBABILITY = 0.001;

/** Folds a dictionary entry to a capital, a digit or SPACE. Other scripts give null. */
const toSymbol = (entry) => {
  const character = entry.normalize('NFKC');
  if (character === 'l') return 'I';
  if (/^[a-z0-9]$/i.test(character)) return character.toUpperCase();
  return /^[\p{P}\p{S}\s]$/u.test(character) ? SPACE : null;
};

const findBestSymbol = (probabilities) =>
  Object.keys(probabilities).reduce(
    (best, symbol) => (probabilities[symbol] > (probabilities[best] ?? 0) ? symbol : best),
    BLANK,
  );

/** Collapses each run of frames with the same best symbol to its most confident frame. */
const collapseFrames = (frames) => {
  const runs = [];
  for (const probabilities of frames) {
    const symbol = findBestSymbol(probabilities);
    const run = runs.at(-1);
    if (run?.symbol !== symbol) runs.push({ symbol, probabilities });
    else if (probabilities[symbol] > run.probabilities[symbol]) run.probabilities = probabilities;
  }
  return runs.filter(({ symbol }) => symbol !== BLANK);
};

/**
 * Creates a greedy CTC decoder from the recognition model's output tensor to words of glyphs. The
 * model's classes are the blank, each entry of `dictionary`, then the space.
 */
export const createCtcDecoder = (dictionary) => {
  const classes = [BLANK, ...dictionary.map(toSymbol), SPACE]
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
    for (const { symbol, probabilities } of collapseFrames(frames)) {
      const { [BLANK]: _blank, [SPACE]: _space, ...glyph } = probabilities;
      if (symbol === SPACE) words.push([]);
      else words.at(-1).push(glyph);
    }
    return words.filter((word) => word.length > 0);
  };
};
