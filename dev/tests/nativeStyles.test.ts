import { COLORS } from '@cuebook/mobile/theme/tokens';
import { execa } from 'execa';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import ts from 'typescript';
import { beforeAll, describe, expect, test } from 'vitest';

// The browser preview accepts any CSS and Jest runs without NativeWind, so only these tests notice
// a class that has no effect on a phone.

const MOBILE_DIRECTORY = join(import.meta.dirname, '../../mobile');

/** The string literals that are assigned to a name containing "class", such as `className`. */
function collectClassLists(node, isInClassValue) {
  if (ts.isBinaryExpression(node) && /^[=!]==$/.test(node.operatorToken.getText())) return [];
  if (isInClassValue && ts.isStringLiteralLike(node)) return [node.text];
  // Names composed at run time, such as `bg-${color}`, come from the safelist.
  if (isInClassValue && ts.isTemplateExpression(node))
    return [
      node
        .getText()
        .slice(1, -1)
        .replace(/\S*\$\{.*\}\S*/gs, ''),
    ];
  const isClassValue = isInClassValue || /class/i.test(node.name?.text ?? '');
  return node.getChildren().flatMap((child) => collectClassLists(child, isClassValue));
}

function listUsedClassNames() {
  const classLists = ['app', 'components', 'features'].flatMap((name) => {
    const directory = join(MOBILE_DIRECTORY, name);
    return readdirSync(directory, { recursive: true })
      .filter((path) => path.endsWith('.tsx'))
      .flatMap((path) => {
        const text = readFileSync(join(directory, path), 'utf8');
        return collectClassLists(ts.createSourceFile(path, text, ts.ScriptTarget.Latest, true));
      });
  });
  return [...new Set(classLists.join(' ').match(/\S+/g))];
}

const usedClassNames = listUsedClassNames();

describe.each(['ios', 'android'])('the stylesheet for %s', (platform) => {
  let stylesheet;
  beforeAll(async () => {
    const { stdout } = await execa('tailwindcss', ['--input', 'global.css'], {
      cwd: MOBILE_DIRECTORY,
      env: { NATIVEWIND_OS: platform },
      preferLocal: true,
    });
    stylesheet = cssToReactNativeRuntime(stdout, { inlineRem: 16 });
  });

  test('gives every used class a native style', () => {
    expect(usedClassNames).toContain('flex-1');
    expect(usedClassNames.filter((name) => !stylesheet.rules[name]?.n[0].d?.length)).toEqual([]);
  });

  test('has no used class that makes NativeWind remount a view when it is toggled', () => {
    const remountingClassNames = usedClassNames.filter((name) => {
      const rule = stylesheet.rules[name];
      return rule?.variables || rule?.animation || rule?.container;
    });
    expect(remountingClassNames).toEqual([]);
  });

  test('resolves a color token in light and dark mode', () => {
    expect(stylesheet.rootVariables['--color-accenttint']).toEqual({
      light: COLORS.light.accentTint.toLowerCase(),
      dark: COLORS.dark.accentTint.toLowerCase(),
    });
  });
});
