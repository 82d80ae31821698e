import * as v from 'valibot';
import * as field from '../../input/field';

// Not `URL`, which React Native has only in part. A link has a scheme, or starts with www.
const LINK =
  /^(?:[a-z][a-z\d+.-]*:\/\/|www\.)[^/?#]*([^?#]*)(?:\?([^#]*))?(?:#(.*))?$/i;

// In order of preference. Labels often write a whole link in capitals, for a smaller code.
const PARAMETERS = [/[?&]serial=([^&]*)/i, /[?&]sn=([^&]*)/i];

function unescaped(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

function serialPartOf(code: string): string {
  const link = LINK.exec(code.trim());
  if (!link) {
    return code;
  }
  const [, path = '', query = '', fragment = ''] = link;
  const [parameter] = PARAMETERS.flatMap(
    pattern => pattern.exec(`?${query}&${fragment}`)?.[1] ?? [],
  );
  return unescaped(
    parameter?.replace(/\+/g, ' ') ??
      path.split('/').filter(Boolean).pop() ??
      code,
  );
}

/**
 * A bare serial, or a link that has it in a `serial` or `sn` parameter or as
 * the last part of its path. A link is only read, never opened.
 */
export const ScannedSerial = v.pipe(
  v.string(),
  v.transform(serialPartOf),
  field.serial,
);

/** Undefined when the code holds nothing that could be a serial. */
export function serialInCode(code: string): string | undefined {
  const result = v.safeParse(ScannedSerial, code);
  return result.success ? result.output : undefined;
}
