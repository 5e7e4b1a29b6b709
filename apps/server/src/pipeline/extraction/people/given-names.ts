import { createWordSet } from '../text/patterns';

/** Common given names. They mark a likely person, and make a town of the same name less likely. */
export const GIVEN_NAMES = createWordSet(`
  aaron abe abraham ada adam agnes ahmed al alan albert alec alex alexander alf alfred ali alice alison
  allen alma amanda amelia amy ana andrea andrew andy angela angus anita ann anna anne annie
  anthony antonio archie arnold arthur audrey barbara barry beatrice becky ben benjamin bernard
  bert bertha beryl bess bessie beth betsy betty beverly bill billy bob bobby bonnie brenda brian
  bridget bruce carl carlos carmen carol caroline carrie catherine cathy cecil charles charlie
  chris christine christopher cindy claire clara clarence claude clifford clyde colin connie cora
  craig cynthia cyril daisy dan daniel danny daphne dave david debbie deborah denise dennis derek
  diana diane dick dolly dolores don donald donna dora doreen doris dorothy doug douglas earl ed
  eddie edgar edith edna edward edwin eileen elaine eleanor elena eliza elizabeth ella ellen elmer
  elsie emily emma eric ernest ernie esther ethel eva eve evelyn fanny fatima flora floyd frances
  francis frank fred freda freddie frederick gary geoff george gerald gerry gertrude gilbert gladys
  glen glenn gloria gordon grace graham greg gwen hank hannah hans harold harriet harry hattie
  hazel heather helen henry herbert herman hilda homer horace howard hugh ian ida irene iris isaac
  isabel ivan ivy jack jackie jacob jake james jan jane janet janice jason jean jeff jennie
  jennifer jenny jerry jess jesse jessica jessie jill jim jimmy jo joan joanne joe joey john johnny
  jonathan jose joseph josephine josh joyce juan judith judy julia julie karen karl kate katherine
  kathleen kathy katie kay keith ken kenneth kevin kim larry laura lawrence lee len lena leo leon
  leonard leroy leslie lester lewis lillian lily linda lisa liz lizzie lloyd lois lola lorna
  lorraine lou louis louise lucy luis luke luther lydia lynn mabel madge mae maggie malcolm mamie
  manuel margaret margie maria marian marie marilyn marion marjorie mark martha martin marvin mary
  matt matthew maud maude maureen maurice mavis max melvin michael michelle mick miguel mike
  mildred millie minnie miriam mohammed molly muriel myrtle nancy nathan ned neil nell nellie
  nicholas nick nina nora norma norman olga olive oliver olivia oscar otto paddy pam pamela pat
  patricia patrick patsy paul paula pauline pearl pedro peg peggy percy pete peter phil philip
  phyllis polly priya rachel raj ralph ray raymond rebecca reg richard rick rita rob robert robin
  rod roger ron ronald ronnie rosa rose rosemary rosie roy ruby russell ruth ryan sadie sally sam
  samuel sandra sandy sara sarah scott sean sharon sheila shirley sid sidney simon sofia sophie
  stan stanley stella stephen steve steven stuart sue susan susie sylvia ted teddy teresa terry
  thelma theodore theresa thomas tim timothy tina tom tommy tony trevor valerie vera vernon victor
  vincent viola violet vivian wally walter wanda wayne wendy wilbur will william willie wilma
  winnie yvonne`);

/** Names of people that are as often the name of a place, a month or a storm. */
export const AMBIGUOUS_NAMES = createWordSet(`
  adelaide albany alberta alexandria augusta aurora austin bristol brittany brooklyn camden
  carolina chad charlotte chelsea chester cheyenne china cleveland clifton dakota dallas darwin
  dayton denver devon eugene florence geneva georgia hamilton helena holland houston india indiana
  ireland israel jackson jordan kent kenya kerry lincoln london madison montana montgomery nelson
  odessa olympia orlando paris phoenix preston regina salem savannah selma siena sofia sydney troy
  tyler victoria virginia washington april may june august`);

/** Given names that are also dictionary words, so that lower-case text needs context for them. */
export const WORD_LIKE_NAMES = createWordSet(`
  bill bob daisy dolly don earl eve fanny flora frank glen grace hank hazel heather iris ivy jack
  lily mark max nick olive paddy pat pearl peg ray rob robin rod rose rosemary ruby sandy sue
  teddy violet will`);

export const STORM_NAMES = createWordSet(`
  agnes alicia allison andrew audrey betsy camille carla carol charley diane donna floyd frances
  gilbert gloria harvey hazel hugo ian ike irene irma ivan katrina larry maria matthew michael
  mitch rita sandy tracy wilma`);
