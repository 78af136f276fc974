import type { DepartureReason } from '../model/tree-places';
import type { WorkType } from '../model/work-types';
import { foldText } from '../views/fold-text';

export const wordKey = (text: string): string => foldText(text).replaceAll(' ', '');

function meaningsIn<Meaning extends string>(
  words: Record<Meaning, string>,
): (text: string) => Meaning | undefined {
  const meanings = new Map(
    Object.entries<string>(words).flatMap(([meaning, list]) =>
      list.split(',').map((word) => [wordKey(word), meaning as Meaning] as const),
    ),
  );
  return (text) => meanings.get(wordKey(text));
}

/** The built-in kind of work that a cell names, in the languages that most keepers write. */
export const workTypeNamed = meaningsIn<WorkType>({
  water:
    'water,watered,watering,gießen,gegossen,wässern,arrosage,arroser,arrosé,riego,regar,regado,rega,annaffiatura,irrigazione,water geven,podlewanie,vattning,полив,水やり,灌水,浇水,澆水,물주기',
  fertilise:
    'fertilise,fertilised,fertilising,fertiliser,fertilize,fertilized,fertilizing,fertilizer,feed,fed,feeding,düngen,gedüngt,düngung,engrais,fertilisation,abono,abonado,abonar,adubação,concimazione,bemesten,nawożenie,gödsling,подкормка,удобрение,施肥,肥料,시비,비료',
  prune:
    'prune,pruned,pruning,trim,trimmed,trimming,cut back,schneiden,geschnitten,schnitt,rückschnitt,taille,tailler,taillé,poda,podar,potatura,snoeien,cięcie,beskärning,обрезка,剪定,修剪,전정,가지치기',
  pinch:
    'pinch,pinched,pinching,pinzieren,pinziert,pincement,pinçage,pinzado,pinçagem,pizzicatura,pinzatura,uszczykiwanie,прищипка,芽摘み,摘心,순따기',
  wire: 'wire,wired,wiring,drahten,gedrahtet,ligature,ligaturage,alambrado,alambrar,aramação,filatura,bedraden,drutowanie,проволока,針金かけ,針金掛け,蟠扎,철사걸이',
  unwire:
    'unwire,unwired,unwiring,dewire,dewired,wire removed,remove wire,removed wire,wire removal,wire off,entdrahten,entdrahtet,déligaturage,desalambrado,desalambrar,ontdraden,снятие проволоки,針金外し,拆线,철사풀기',
  repot:
    'repot,repotted,repotting,umtopfen,umgetopft,rempotage,rempoter,rempoté,trasplante,trasplantar,transplante,rinvaso,verpotten,przesadzanie,omplantering,пересадка,植え替え,植替え,换盆,換盆,翻盆,분갈이',
  pest: 'pest,pests,pest control,treated for pests,spray,sprayed,spraying,pflanzenschutz,schädlinge,traitement,plaga,plagas,fumigación,trattamento,oprysk,обработка,消毒,防除,打药,방제',
  photo: 'photo,photographed,foto,фото,写真,拍照,사진',
  note: 'note,notes,noted,observation,notiz,nota,notitie,notatka,заметка,メモ,备注,메모',
});

export const measuringNamed = meaningsIn({
  measuring:
    'measure,measured,measuring,measurement,measurements,messen,gemessen,messung,mesure,mesuré,medición,medida,medição,misura,meting,pomiar,mätning,замер,измерение,計測,測定,测量,측정',
});

/** What a status, or a word in place of a garden, says of whether the tree is still kept. */
const statusNamed = meaningsIn<DepartureReason | 'kept'>({
  kept: 'alive,living,kept,active,owned,lebt,vivant,vivo,levend,жив,生存',
  died: 'dead,died,deceased,rip,tot,eingegangen,gestorben,mort,morte,muerto,morto,dood,martwy,död,погиб,погибло,枯死,枯れた,死亡,고사',
  sold: 'sold,verkauft,vendu,vendido,venduto,verkocht,sprzedany,såld,продан,продано,売却,已售,판매',
  given:
    'given away,gave away,given,gifted,donated,verschenkt,donné,offert,regalado,doado,regalato,weggegeven,oddany,подарен,подарено,譲渡,送人,양도',
});

/** Where "Dead 2021" or "Gave away to Tom" goes on to say when or to whom. "Dead wood" does not. */
const AFTER_STATUS = /\s*[\p{Nd}(,:?]|\s(?:-|to|in|on|since|an|im|à|a|en|aan)\s/iu;

/** The status that a cell begins with. */
export function statusIn(
  text: string,
): { name: DepartureReason | 'kept'; saysMore: boolean } | undefined {
  const [start = '', ...rest] = text.split(AFTER_STATUS);
  const name = statusNamed(start);
  return name && { name, saysMore: rest.length > 0 };
}

export const totalNamed = meaningsIn({
  total:
    'total,totals,grand total,sum,average,summe,gesamt,totale,totaal,suma,razem,итого,合計,合计,합계',
});
