const HELPER_PATH = require.resolve('./create-require-context.js');

/** A Babel plugin that gives Jest the `require.context` of Metro, which expo-router needs. */
module.exports = ({ template, types }) => ({
  visitor: {
    MemberExpression(path) {
      if (!path.matchesPattern('require.context')) return;
      const helperPath = types.stringLiteral(HELPER_PATH);
      path.replaceWith(template.expression.ast`require(${helperPath}).bind(null, __dirname)`);
    },
  },
});
