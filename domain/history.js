/**
 * Splits an event into a title and optional free text. Stored summaries hold no member names, so
 * that a deleted account leaves none behind: `getMemberName(id)` supplies them here.
 */
export const describeEvent = ({ type, summary, details }, getMemberName) => {
  if (type === 'comment') return { title: 'Comment', body: summary };

  const [firstLine, ...bodyLines] = summary.split('\n');
  const titleParts = [firstLine];
  if (details.fromMemberId) titleParts.push(`from ${getMemberName(details.fromMemberId)}`);
  if (details.toMemberId) titleParts.push(`to ${getMemberName(details.toMemberId)}`);
  return { title: titleParts.join(' '), body: bodyLines.join('\n') || null };
};
