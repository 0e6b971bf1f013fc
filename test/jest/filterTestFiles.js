const { isCombinedFile, listMemberPaths } = require('../combined/combinedFiles');

/** Omits the files that a selected combined file loads, so that no test runs twice. */
module.exports = function filterTestFiles(selectedPaths) {
  const memberPaths = new Set(selectedPaths.filter(isCombinedFile).flatMap(listMemberPaths));
  const remainingPaths = selectedPaths.filter((path) => !memberPaths.has(path));
  return { filtered: remainingPaths.map((test) => ({ test })) };
};
