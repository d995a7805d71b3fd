import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const SCREEN_NAMES = new Set(
  readdirSync(join(import.meta.dirname, '../../mobile/app'), { recursive: true }).map(
    (file) => /(\w+)Screen\.tsx$/.exec(file)?.[1],
  ),
);

const ANY_WORD = /[a-z]{2}/;
const PROSE = /(^|[\s“(])[A-Z][a-z]+($|[\s.,:?!…])|(^|\s)[a-z]{2,}[,:]? | [a-z]{2,}($|[\s.,:?!)])/;
const SQL_FRAGMENT = /^[\w.\0]+ (as \w+|asc|desc)$|^(is|not) (not|in|i?like|(not )?distinct from)$/;
const TOKEN = /^(Bearer [\0]?|Enter|Tabs|input, textarea.*)$/;
const SHOWN_NAME = /^(aria-label|placeholder|subtitle|success|question|hint|title|message|\w*[lL]abel)$/;
const UNSHOWN_NAME = /^(summary|d|fontFamily|boxShadow|transition\w*|rel|sandbox|allow)$/;
const UNSHOWN_CALL =
  /^(\w*Error|RegExp|Outage|notFound|takeLock|(limit|forget)Tries|limitSuccesses|formatDay|formatInstant|(\w+\.)*(log|console|sql|headers|dayjs)\.\w+|(\w+\.)*(header|type|matchMedia)|\w+\.\w+Async)$/;
const PASSES_VALUE_ON = ['ConditionalExpression', 'LogicalExpression', 'TemplateLiteral', 'TSAsExpression'];
const NEVER_SHOWN = [
  'ImportDeclaration',
  'ExportNamedDeclaration',
  'ExpressionStatement',
  'MemberExpression',
  'SwitchCase',
  'TaggedTemplateExpression',
  'TSLiteralType',
];

/** The node that receives the value, through any choices between values. */
function receiverOf(node) {
  return PASSES_VALUE_ON.includes(node.parent.type) ? receiverOf(node.parent) : node.parent;
}

function isBare(node, text, source) {
  let receiver = receiverOf(node);
  if (receiver.type === 'JSXExpressionContainer') receiver = receiver.parent;
  if (NEVER_SHOWN.includes(receiver.type) || receiver.key === node) return false;
  if (receiver.type === 'BinaryExpression' && receiver.operator !== '+') return false;
  if (receiver.callee && UNSHOWN_CALL.test(source.getText(receiver.callee))) return false;
  if (receiver.left?.property?.name === 'name') return false;
  const name = receiver.key?.name ?? receiver.key?.value ?? receiver.name?.name ?? '';
  if (UNSHOWN_NAME.test(name) || /^[a-z]\w*(\.[\w\0-]+)+$/.test(text)) return false;
  if (SHOWN_NAME.test(name) || /^JSX(Element|Fragment)$/.test(receiver.type)) return ANY_WORD.test(text);
  return PROSE.test(text) && !SCREEN_NAMES.has(text) && !SQL_FRAGMENT.test(text) && !TOKEN.test(text);
}

export const noBareWords = {
  meta: {
    type: 'problem',
    messages: { bare: 'Owners read this in their own language, so put it in domain/wording/en: {{text}}' },
  },
  create(context) {
    function check(node, text) {
      if (typeof text === 'string' && isBare(node, text, context.sourceCode))
        context.report({
          node,
          messageId: 'bare',
          data: { text: text.trim().replaceAll('\0', '…').slice(0, 50) },
        });
    }
    return {
      Literal: (node) => check(node, node.value),
      JSXText: (node) => check(node, node.value),
      TemplateLiteral: (node) => check(node, node.quasis.map(({ value }) => value.cooked).join('\0')),
    };
  },
};

export const noEarlyWording = {
  meta: {
    type: 'problem',
    messages: {
      early: 'This would keep the language that the app started in. Keep a phrase or an id instead.',
    },
  },
  create: (context) => ({
    'CallExpression[callee.name=/^(say|word|worded|formatDay|formatInstant)$/]:not(:function *)': (node) =>
      context.report({ node, messageId: 'early' }),
  }),
};
