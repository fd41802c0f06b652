const fs = require("node:fs");
const path = require("node:path");
const ejs = require("ejs");

const renderHtml = ejs.compile(
  fs.readFileSync(path.join(__dirname, "../../views/mail/message.ejs"), "utf8"),
);

/**
 * Renders the text and HTML parts of a mail. Every value is plain text.
 * @param {object} content
 * @param {string} content.subject Also the heading.
 * @param {string[]} content.paragraphs
 * @param {string} [content.code] A one-time code, shown large.
 * @param {{label: string, url: string}} [content.action]
 * @param {string} [content.unsubscribeUrl]
 * @returns {{subject: string, text: string, html: string}}
 */
function renderMail({ subject, paragraphs, code, action, unsubscribeUrl }) {
  const textBlocks = [
    ...paragraphs,
    code,
    action && `${action.label}: ${action.url}`,
    unsubscribeUrl && `Unsubscribe from emails like this: ${unsubscribeUrl}`,
  ];
  return {
    subject,
    text: textBlocks.filter(Boolean).join("\n\n"),
    html: renderHtml({ subject, paragraphs, code, action, unsubscribeUrl }),
  };
}

module.exports = { renderMail };
