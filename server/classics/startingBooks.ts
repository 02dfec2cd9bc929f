// The package's traditional files were converted by machine, and damaged: 鹹 for 咸, 兇 for 凶.
import hexagrams from '@freizl/yijing/zh-CN/64gua.json';
import shuoGua from '@freizl/yijing/zh-CN/shuo-gua.json';
import wenYan from '@freizl/yijing/zh-CN/wen-yan.json';
import xiCi from '@freizl/yijing/zh-CN/xi-ci.json';
import xuGua from '@freizl/yijing/zh-CN/xu-gua.json';
import zaGua from '@freizl/yijing/zh-CN/za-gua.json';
import { paragraph, type Juan, type Paragraph } from './import/manuscript';
import { typeset } from './import/typeset';
import { bookIdFor, type NewBook } from './shelving';

const UPPER_CANON = 30;

interface Wing {
  title: string;
  content: (string | { subtitle: string; content: string[] })[];
}

function hexagramText(hexagram: (typeof hexagrams)[number]): Paragraph[] {
  const comment = (wing: string, text?: string): Paragraph[] =>
    text ? [paragraph('commentary', `《${wing}》曰：${text}`)] : [];
  return [
    paragraph('heading', `${hexagram.symbol} ${hexagram.name}`),
    paragraph('text', hexagram.gua_ci),
    ...comment('彖', hexagram.tuan_ci),
    ...comment('象', hexagram.da_xiang),
    ...hexagram.yao_ci.flatMap((line, at) => [
      paragraph('text', line),
      ...comment('象', hexagram.xiao_xiang[at]),
    ]),
  ];
}

function wingText({ title, content }: Wing): Juan[] {
  const juan = (name: string, lines: string[]): Juan => ({
    title: name,
    paragraphs: [paragraph('heading', name), ...lines.map((line) => paragraph('text', line))],
  });
  const sections = content.filter((item) => typeof item !== 'string');
  const lines = content.filter((item) => typeof item === 'string');
  return sections.length > 0
    ? sections.map((section) => juan(`${title}·${section.subtitle}`, section.content))
    : [juan(title, lines)];
}

function book(title: string, juans: Juan[]): NewBook {
  return {
    ...typeset(juans),
    id: bookIdFor(`@freizl/yijing/${title}`),
    stated: {},
    details: {
      title,
      category: 'changes',
      author: '',
      edition: '',
      source: '@freizl/yijing (github.com/freizl/yijing)',
      licence: 'MIT, © Haisheng Wu',
      memberOnly: false,
    },
  };
}

/** 周易, with 彖 and 象 under the lines that they explain, and the other Wings as books of their own. */
export function startingBooks(): NewBook[] {
  return [
    book('周易', [
      { title: '上经', paragraphs: hexagrams.slice(0, UPPER_CANON).flatMap(hexagramText) },
      { title: '下经', paragraphs: hexagrams.slice(UPPER_CANON).flatMap(hexagramText) },
    ]),
    ...[wenYan, xiCi, shuoGua, xuGua, zaGua].map((wing) => book(wing.title, wingText(wing))),
  ];
}
