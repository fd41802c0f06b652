module.exports = async function dropTemplateDatabase() {
  await globalThis.templateEnvironment.destroy();
};
