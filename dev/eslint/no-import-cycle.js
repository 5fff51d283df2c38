const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const ts = require('typescript');

// `import/no-cycle` skips type-only imports. This rule follows them too.

const importCache = new Map();

function resolveImport(specifier, importer, rootDirectory) {
  if (!specifier.startsWith('.') && !specifier.startsWith('@/')) return [];
  const options = {
    moduleResolution: ts.ModuleResolutionKind.Bundler,
    paths: { '@/*': [path.join(rootDirectory, '*')] },
  };
  const { resolvedModule } = ts.resolveModuleName(specifier, importer, options, ts.sys);
  return resolvedModule ? [path.normalize(resolvedModule.resolvedFileName)] : [];
}

function listImportedFiles(file, rootDirectory) {
  const cacheKey = `${file}:${statSync(file).mtimeMs}`;
  if (!importCache.has(cacheKey)) {
    const { importedFiles } = ts.preProcessFile(readFileSync(file, 'utf8'));
    importCache.set(
      cacheKey,
      importedFiles.flatMap(({ fileName }) => resolveImport(fileName, file, rootDirectory)),
    );
  }
  return importCache.get(cacheKey);
}

function findImportPath(file, targetFile, rootDirectory, visitedFiles) {
  for (const importedFile of listImportedFiles(file, rootDirectory)) {
    if (importedFile === targetFile) return [file, targetFile];
    if (visitedFiles.has(importedFile)) continue;
    visitedFiles.add(importedFile);
    const importPath = findImportPath(importedFile, targetFile, rootDirectory, visitedFiles);
    if (importPath) return [file, ...importPath];
  }
  return null;
}

module.exports = {
  meta: { type: 'problem', messages: { cycle: 'Import cycle: {{files}}' } },
  create(context) {
    return {
      Program(node) {
        const cycle = findImportPath(context.filename, context.filename, context.cwd, new Set());
        if (!cycle) return;
        const files = cycle.map((file) => path.relative(context.cwd, file)).join(' -> ');
        context.report({ node, messageId: 'cycle', data: { files } });
      },
    };
  },
};
