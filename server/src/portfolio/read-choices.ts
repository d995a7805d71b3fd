import { type InputContext, parseInput } from '@mohar/domain/contract/parse-input';
import { type ImportChoices, importChoices } from '@mohar/domain/portfolio/contract';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { phrase } from '@mohar/domain/wording/phrase';

export function readChoices(json: string | null | undefined, context: InputContext): ImportChoices {
  try {
    return parseInput(importChoices, JSON.parse(json || '{}'), context);
  } catch (error) {
    throw error instanceof SyntaxError
      ? invalidFields({ choices: phrase('portfolio.input.choices') })
      : error;
  }
}
