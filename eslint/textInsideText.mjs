import ts from 'typescript';

/** A prop that only Text and its wrappers have, and one that only SVG text has. */
const TEXT_PROPS = ['ellipsizeMode', 'inlineSize'];
const { BigIntLike, NumberLike, StringLike } = ts.TypeFlags;

const members = type => (type.isUnion() ? type.types : [type]);

/** Of the types that children have, only ReactNode admits a bigint. */
const isReactNode = type => members(type).some(({ flags }) => flags & BigIntLike);

/** React skips the empty string, so `{note && <Note />}` is safe. */
const canBeText = type =>
  members(type).some(({ flags, value }) => flags & (StringLike | NumberLike) && value !== '');

/**
 * A browser shows loose text, and a phone doesn't. The stock rule sees only literals; this one asks
 * the type checker, so it also finds `{t('title')}` and `{count && <Badge />}`.
 */
export default {
  meta: {
    type: 'problem',
    messages: { loose: 'This can be a string or a number, so it belongs inside <AppText>.' },
  },
  create(context) {
    const { sourceCode } = context;
    const { program, esTreeNodeToTSNodeMap, getTypeAtLocation } = sourceCode.parserServices;
    const checker = program.getTypeChecker();

    function takesText({ openingElement }) {
      const props = checker.getContextualType(esTreeNodeToTSNodeMap.get(openingElement).attributes);
      const children = props?.getProperty('children');
      const asksForText = children && !isReactNode(checker.getTypeOfSymbol(children));
      return asksForText || TEXT_PROPS.some(name => props?.getProperty(name));
    }

    function check(node) {
      const element = sourceCode.getAncestors(node).findLast(({ type }) => type === 'JSXElement');
      if (!element || !takesText(element)) {
        context.report({ node, messageId: 'loose' });
      }
    }

    return {
      'JSXText[value=/\\S|^ +$/]': check,
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer'(node) {
        const type = getTypeAtLocation(node.expression);
        if (canBeText(type) && !isReactNode(type)) {
          check(node);
        }
      },
    };
  },
};
