import { LinkifyIt, type Match } from "linkify-it";
import tlds from "tlds";

export interface Link {
  /** The link's text is `text.slice(startIndex, endIndex)`. */
  startIndex: number;
  endIndex: number;
  url: string;
}

/**
 * The top-level domains that make a host a link on its own. Most others are also words or file
 * extensions (`user.name`, `logo.ai`, `deploy.sh`), so they need a path.
 */
const UNAMBIGUOUS_HOST =
  /\.(?:com|org|net|edu|gov|info|biz|io|co|dev|app|eu|uk|de|fr|es|nl|ch|se|dk|fi|pt|cz|ie|ca|au|nz|br|mx|jp|kr|cn)$/;
/** These are file names even before a slash: `README.md/CHANGELOG.md`. */
const FILE_NAME = /\.(?:md|py|zip|mov)$/i;

/** Chinese and Japanese put no space around a link, so these characters delimit one. */
const CJK_DELIMITER =
  /[\u3000-\u303f\uff00-\uff1f]|[\u3040-\u9fff](?=https?:|[a-z\d-]{1,63}[.@][a-z])|(?<=\.[a-z]{2,6})[\u3040-\u9fff]/gi;

const linkify = new LinkifyIt({ fuzzyLink: true, urlAuth: true, tlds })
  .add("ftp:", null)
  .add("//", null);

function isLink({ schema, raw }: Match): boolean {
  if (schema !== "" || /^www\./i.test(raw)) return true;
  const [host = ""] = raw.split(/[:/?#]/);
  return UNAMBIGUOUS_HOST.test(host) || (/\/./.test(raw) && !FILE_NAME.test(host));
}

/** The web and email addresses in `text`, in order. An address without a scheme gets `https`. */
export function findLinks(text: string): Link[] {
  const matches = linkify.match(text.replace(CJK_DELIMITER, " ")) ?? [];
  return matches.filter(isLink).map(({ index, lastIndex, schema, raw, url }) => ({
    startIndex: index,
    endIndex: lastIndex,
    url: schema === "" ? `https://${raw}` : url,
  }));
}
