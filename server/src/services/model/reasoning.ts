const UP_TO_LAST_CLOSE = /^[\s\S]*<\/(?:think|thinking|reasoning)>/i;
const FROM_UNCLOSED_OPEN = /<(?:think|thinking|reasoning)>[\s\S]*$/i;

/**
 * Removes the thinking that reaches `content` when a server has no reasoning parser. The opening
 * tag may be missing, as some templates supply it, and so may the closing one.
 */
export function withoutReasoning(content: string): string {
  return content.replace(UP_TO_LAST_CLOSE, '').replace(FROM_UNCLOSED_OPEN, '').trim();
}
