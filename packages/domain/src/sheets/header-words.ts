import { plainText } from '../forms/typed-text';
import { lengthUnitIn } from '../forms/typed-length';
import { foldText } from '../views/fold-text';

/** What keepers call each column, besides the app's own label for it. */
const WORDS: Record<string, string> = {
  name: 'name,nickname,tree,bonsai,plant,title,baum,pflanze,nom,arbre,nombre,árbol,nome,árvore,albero,naam,boom,nazwa,drzewo,namn,träd,название,имя,дерево,名前,名称,樹名,盆栽,名字,이름,나무',
  treeNumber:
    'no,nr,num,number,id,ref,code,tag no,tag number,tag id,nummer,numéro,número,номер,番号,管理番号,编号,編號,번호',
  gardenId:
    'location,place,bench,area,where,position,garten,standort,ort,jardin,emplacement,lieu,ubicación,lugar,jardim,local,giardino,posizione,tuin,locatie,standplaats,miejsce,plats,место,сад,場所,置き場,置き場所,位置,위치',
  species:
    'botanical name,latin name,scientific name,botanical,latin,art,baumart,botanischer name,espèce,essence,nom latin,especie,specie,soort,gatunek,вид,порода,樹種,学名,树种,品种,수종',
  commonName:
    'common,english name,deutscher name,nom commun,nombre común,nome comum,nome comune,和名,俗名',
  style: 'form,stil,stilform,estilo,stile,stijl,styl,стиль,樹形,树形,수형',
  source:
    'origin,bought from,purchased from,acquired from,from,nursery,seller,vendor,herkunft,quelle,origine,provenance,origen,procedencia,origem,provenienza,herkomst,pochodzenie,источник,入手先,来源,구입처',
  acquiredOn:
    'acquired,date acquired,acquired on,acquisition,acquisition date,year acquired,bought,date bought,purchased,purchase date,date purchased,date purchase,since,erworben,gekauft,kaufdatum,acquis,date achat,date d’achat,date d’acquisition,adquirido,fecha adquisición,fecha compra,data acquisto,aangeschaft,gekocht,data zakupu,приобретено,дата покупки,入手日,購入日,购买日期,구입일',
  estGermYear:
    'germination,germinated,birth year,born,sown,keimjahr,geburtsjahr,année naissance,año nacimiento,発芽年,год посева',
  heightCm: 'höhe,hauteur,altura,altezza,hoogte,wysokość,höjd,высота,樹高,高さ,高度,树高,수고,높이',
  trunkWidthCm:
    'trunk,trunk diameter,trunk thickness,stamm,stammdurchmesser,tronc,diamètre tronc,tronco,stamdikte,pień,ствол,幹径,干径',
  potSize: 'pot dimensions,schalengröße,topfgröße,taille pot,tamaño maceta,鉢サイズ,размер горшка',
  potLengthCm: 'pot l',
  potWidthCm: 'pot w',
  potDepthCm: 'pot height,pot h',
  potDescription:
    'pot,container,pot type,schale,topf,maceta,tiesto,vaso,doniczka,kruka,горшок,鉢,盆,화분',
  substrateId:
    'soil,mix,soil mix,substrat,erde,sustrato,substrato,terriccio,substraat,podłoże,субстрат,грунт,用土,土壤,용토',
  tags: 'tag,labels,keywords,schlagwörter,stichwörter,étiquettes,etiquetas,tagi,теги,метки,タグ,标签,태그',
  status: 'state,zustand,statut,état,estado,stato,статус,状態,状态,상태',
  leftOn: 'date died,died on,date sold,sold on',
  notes:
    'notes,note,comment,comments,remarks,description,details,history,story,memo,notiz,notizen,bemerkung,bemerkungen,anmerkungen,kommentar,remarques,commentaire,commentaires,notas,observaciones,comentarios,observações,opmerkingen,notities,uwagi,notatki,anteckningar,заметки,примечания,комментарий,メモ,備考,备注,메모,비고',
  date: 'date,day,when,date done,timestamp,datum,tag,jour,fecha,data,дата,日付,日時,作業日,日期,날짜',
  kind: 'work,action,task,activity,job,event,care,type,kind,work done,what,work type,type work,arbeit,tätigkeit,maßnahme,aktion,travail,travaux,intervention,tâche,soin,trabajo,tarea,actividad,acción,trabalho,tarefa,lavoro,intervento,werk,actie,praca,zabieg,åtgärd,работа,действие,作業,作業内容,操作,养护,작업',
  'detail:product': 'fertiliser,fertilizer,dünger,produkt,produit,engrais,producto,abono,肥料',
  'detail:amount': 'dose,quantity,menge,quantité,cantidad,量',
  'detail:pest': 'pest,disease,schädling,ravageur,plaga',
  'detail:gauge': 'wire gauge,wire size',
};

const FILLERS = new Set(
  'tree bonsai plant current approx est estimated of in the de du la en'.split(' '),
);

const BRACKETED = /[([]([^)\]]*)[)\]]/;

/** "Weight (kg)" is the name "Weight" and the unit "kg". */
export function splitUnit(header: string): { name: string; unit: string } {
  const text = header.normalize('NFKC');
  const name = text.replace(BRACKETED, '').trim();
  return name ? { name, unit: BRACKETED.exec(text)?.[1]?.trim() ?? '' } : { name: text, unit: '' };
}

/** One spelling for "Tree height (cm)", "height_cm" and "HEIGHT". */
export function headerKey(header: string): string {
  const spaced = splitUnit(header).name.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
  const words = plainText(spaced.replace(/#|n[°º]/gi, ' no ')).split(/[\s_/,]+/);
  const telling = words.filter((word) => !FILLERS.has(foldText(word)) && !lengthUnitIn(word));
  return foldText((telling.length > 0 ? telling : words).join(''));
}

export const isUnit = (text: string): boolean =>
  !!lengthUnitIn(text) || /^[([]?(?:[\p{Sc}%]|k?g|lbs?|oz)[)\]]?$/u.test(text);

const VOLUME = /^(?:l|ltr?|lit(?:er|re|ro)s?|gal(?:lon)?s?|qt|quarts?|л|号)\.?$/;

/** A nursery sizes its pots by what they hold, and that is no length. */
export const namesVolume = (header: string): boolean =>
  VOLUME.test(plainText(splitUnit(header).unit));

export function headerKeysOf(role: string): string[] {
  return WORDS[role]?.split(',').map(headerKey) ?? [];
}

/** Headers that have another meaning where a sheet has a plainer one for their role. The vaguest last. */
const VAGUE: Record<string, string> = {
  name: 'tree,bonsai,plant,title',
  tree: 'title',
  gardenId: 'position',
  style: 'form',
  source: 'origin',
  status: 'state',
  potDepthCm: 'pot depth',
  date: 'day,tag,jour,timestamp,日時',
  kind: 'type,kind,what',
};

export const vaguenessOf = (key: string, role: string): number =>
  (VAGUE[role]?.split(',').map(headerKey).indexOf(key) ?? -1) + 1;

const NUMBER_KEYS = new Set(headerKeysOf('treeNumber'));

/** Whether a column or an own property holds the numbers that the keeper gives their trees. */
export const namesTreeNumber = (header: string): boolean => NUMBER_KEYS.has(headerKey(header));
