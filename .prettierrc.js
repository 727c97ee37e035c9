module.exports = {
    arrowParens: 'avoid',
    bracketSameLine: true,
    bracketSpacing: false,
    printWidth: 100,
    singleQuote: true,
    tabWidth: 4,
    trailingComma: 'none'
};
